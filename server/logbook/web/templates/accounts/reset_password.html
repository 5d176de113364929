{% extends "base.html" %}
{% block title %}Choose a new password{% endblock %}
{% block content %}
{% call ui.hero("key-round", "Choose a new password") %}For {{ ui.address(email) }}. Your other devices will be signed out.{% endcall %}
<form class="card stack loose" method="post">
  {{ ui.csrf_field() }}
  {{ ui.hidden_username(email) }}
  {{ ui.password_field("New password", is_new=true) }}
  <button class="button">Save password</button>
</form>
{% endblock %}
