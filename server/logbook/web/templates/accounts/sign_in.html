{% extends "base.html" %}
{% block title %}Sign in{% endblock %}
{% block content %}
{% call ui.hero("notebook-text", "Your logbook") %}Sign in to keep every workout, split and stroke, on any phone you use.{% endcall %}
<form class="card stack loose" method="post">
  {{ ui.csrf_field() }}
  {{ ui.email_field() }}
  {{ ui.password_field("Password") }}
  <button class="button">Sign in</button>
</form>
<a class="button neutral" href="/register">Create an account</a>
<a class="button plain" href="/forgot-password">Forgot your password?</a>
{% endblock %}
