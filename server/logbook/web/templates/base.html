{% import "components.html" as ui with context %}
<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title required %}{% endblock %} · Splitline Logbook</title>
  <link rel="icon" href="/static/favicon.svg">
  <link rel="stylesheet" href="/static/base.css">
  <link rel="stylesheet" href="/static/components.css">
  <script type="module" src="/static/forms.js"></script>
  {% block head %}{% endblock %}
</head>
<body>
{# A page that sets `section` is wide and has the navigation. #}
<div class="page {{ 'narrow' if section is undefined }}">
  <header class="site-header">
    <p class="brand">Splitline <span class="label">Logbook</span></p>
    {% if section is defined %}
    <nav class="segments" aria-label="Main">
      {% for path, label in [("/logbook", "Workouts"), ("/archives", "Archive"), ("/account", "Account")] %}
      <a href="{{ path }}" {% if path == section %}aria-current="page"{% endif %}>{{ label }}</a>
      {% endfor %}
    </nav>
    {% endif %}
  </header>
  <main class="stack">
    {% set notice = pop_notice() %}
    {% if notice %}
    <p class="notice tone-success" role="status">{{ ui.icon("check") }}{{ notice }}</p>
    {% endif %}
    {% block content required %}{% endblock %}
  </main>
</div>
</body>
</html>
