{% extends "base.html" %}
{% set not_found = ("search-x", "Nothing here", "This page doesn't exist, or what it showed has been deleted.") %}
{% set icon_name, heading, explanation = {
  "not_found": not_found,
  "invalid_request": not_found,
  "method_not_allowed": not_found,
  "expired_link": ("link-2-off", "This link has expired", "Links in our emails work once, and only for a while. If you've already used this one, sign in. Otherwise ask for a new one."),
  "invalid_authorization": ("smartphone", "This sign-in can't continue", "The request didn't come from the Splitline app, or part of it is missing. Go back to the app and sign in again."),
  "invalid_csrf_token": ("clock", "This form has expired", "Nothing was changed. Go back, reload the page and try again. Cookies need to be on."),
  "too_many_requests": ("clock", "Too many attempts", "To keep accounts safe, there's a limit on how often this can be done."),
  "too_large": ("triangle-alert", "That's too large", "It's over this server's size limit, so nothing was saved. Go back and check the limit."),
  "unavailable": ("cloud-off", "The logbook is unavailable", "Try again in a few minutes. The workouts on your phone are safe, and sync when it's back."),
}.get(code, ("triangle-alert", "Something went wrong", "The server couldn't finish that. Go back and try again.")) %}
{% block title %}{{ heading }}{% endblock %}
{% block content %}
{% call ui.hero(icon_name, heading, "warning") %}
  {{ explanation }}
  {% if retry_after_seconds %}Try again in {{ ((retry_after_seconds | int + 59) * 10) | duration }}.{% endif %}
{% endcall %}
{% if code == "expired_link" %}
<a class="button" href="/sign-in">Sign in</a>
<a class="button neutral" href="/forgot-password">Get a new reset link</a>
<a class="button plain" href="/register">Get a new confirmation link</a>
{% elif code != "invalid_authorization" %}
<a class="button" href="/logbook">Go to your logbook</a>
{% endif %}
{% endblock %}
