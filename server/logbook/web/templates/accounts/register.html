{% extends "base.html" %}
{% block title %}Create an account{% endblock %}
{% block content %}
{% call ui.hero("user-round-plus", "Start your logbook") %}Keep your workouts safe, and get them all back on a new phone.{% endcall %}
<form class="card stack loose" method="post">
  {{ ui.csrf_field() }}
  {{ ui.email_field() }}
  {{ ui.password_field("Password", is_new=true) }}
  <button class="button">Create account</button>
</form>
<a class="button plain" href="/sign-in">I already have an account</a>
{% endblock %}
