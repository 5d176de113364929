{% extends "base.html" %}
{% block title %}Check your email{% endblock %}
{% block content %}
{% call ui.hero("mail", "Check your email") %}
  {% if is_reset %}
  If {{ ui.address(email) }} has an account, a link to choose a new password is on its way. It works for an hour.
  {% else %}
  We've sent a link to {{ ui.address(email) }}. Open it within 24 hours to finish.
  {% endif %}
{% endcall %}
<section class="card stack">
  <h2>Nothing there?</h2>
  <p class="secondary">It can take a few minutes. Look in your spam folder, and check the address above.</p>
  <a class="button neutral" href="{{ '/forgot-password' if is_reset else '/register' }}">Try again</a>
</section>
<a class="button plain" href="/sign-in">Back to sign in</a>
{% endblock %}
