{% extends "base.html" %}
{% block title %}Connect the app{% endblock %}
{% block content %}
{% call ui.hero("smartphone", "Connect the app") %}Splitline will use the logbook of {{ ui.address(account.email) }}.{% endcall %}
<ul class="card list">
  {% for icon_name, heading, detail in [
    ("cloud-upload", "Save your workouts", "With their splits, strokes and heart rate"),
    ("history", "Bring them back", "On this phone, or your next one"),
  ] %}
  <li class="row">
    <span class="icon-tile">{{ ui.icon(icon_name) }}</span>
    <span class="row-text"><strong>{{ heading }}</strong><span class="secondary small">{{ detail }}</span></span>
  </li>
  {% endfor %}
</ul>
{# The redirect to the app leaves this page open, so the form must stay usable. #}
<form class="stack" method="post" data-repeatable>
  {{ ui.csrf_field() }}
  <button class="button" name="decision" value="allow">Connect</button>
  <button class="button neutral" name="decision" value="deny">Cancel</button>
  <button class="button plain" name="decision" value="switch_account">Use another account</button>
</form>
{% endblock %}
