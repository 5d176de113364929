{% extends "base.html" %}
{% block title %}Confirm your email{% endblock %}
{% block content %}
{% call ui.hero("shield-check", "Confirm your email") %}Enter the password you chose for {{ ui.address(email) }}.{% endcall %}
<form class="card stack loose" method="post">
  {{ ui.csrf_field() }}
  {{ ui.hidden_username(email) }}
  {{ ui.password_field("Password") }}
  <button class="button">Confirm and sign in</button>
</form>
<a class="button plain" href="/register">Start again with a new password</a>
{% endblock %}
