{% extends "base.html" %}
{% block title %}Delete your account{% endblock %}
{% block content %}
{% call ui.hero("trash-2", "Delete your account?", "danger") %}
  This deletes {{ ui.address(account.email) }} and everything in its logbook, for good. Workouts on your phone stay.
{% endcall %}
<form class="card stack loose" method="post">
  {{ ui.csrf_field() }}
  {{ ui.hidden_username(account.email) }}
  {{ ui.password_field("Password") }}
  <button class="button tone-danger">Delete account</button>
</form>
<a class="button neutral" href="/account">Keep my account</a>
<a class="button plain" href="/archives">Download an archive first</a>
{% endblock %}
