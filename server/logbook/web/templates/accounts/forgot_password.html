{% extends "base.html" %}
{% block title %}Reset your password{% endblock %}
{% block content %}
{% call ui.hero("key-round", "Reset your password") %}We'll email you a link to choose a new one.{% endcall %}
<form class="card stack loose" method="post">
  {{ ui.csrf_field() }}
  {{ ui.email_field() }}
  <button class="button">Send link</button>
</form>
<a class="button plain" href="/sign-in">Back to sign in</a>
{% endblock %}
