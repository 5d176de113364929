{% extends "base.html" %}
{% from "results/components.html" import machine_names, row_content %}
{% set section = "/logbook" %}
{% block title %}Workouts{% endblock %}
{% block content %}
{% macro page_link(page_number, icon_name, label) %}
  {% if 1 <= page_number <= logbook.page_count %}
  <a class="button neutral round" href="?{{ ('machine=' ~ machine ~ '&') if machine }}page={{ page_number }}" aria-label="{{ label }}">{{ ui.icon(icon_name) }}</a>
  {% else %}
  <span></span>
  {% endif %}
{% endmacro %}

<header class="card hero stack">
  <h1 class="label">{{ machine_names[machine] ~ " · " if machine }}All time</h1>
  <div class="totals">
    <p class="number headline">{{ logbook.totals.distance_m | number }}<span class="unit">m</span></p>
    <dl class="figures packed">
      {{ ui.figure("Workouts", logbook.totals.result_count | number) }}
      {{ ui.figure("Time", logbook.totals.time_tenths | duration) }}
    </dl>
  </div>
</header>

{% if account.result_count %}
<nav class="segments" aria-label="Machine">
  <a href="/logbook" {% if not machine %}aria-current="true"{% endif %}>All</a>
  {% for value, name in machine_names.items() %}
  <a href="/logbook?machine={{ value }}" {% if machine == value %}aria-current="true"{% endif %}>{{ name }}</a>
  {% endfor %}
</nav>
{% endif %}

{% for group in logbook.months %}
<section class="stack">
  <div class="spread section-heading">
    <h2 class="label">{{ group.month.strftime("%B %Y") }}</h2>
    <span class="small">{{ group.totals.distance_m | number }} m · {{ group.totals.time_tenths | duration }}</span>
  </div>
  <ul class="card list">
    {% for result in group.results %}
    <li><a class="row" href="/logbook/{{ result.id }}">{{ row_content(result, build_title(result), "%a %-d") }}</a></li>
    {% endfor %}
  </ul>
</section>
{% else %}
<section class="card stack loose empty">
  <span class="icon-tile">{{ ui.icon(machine or "cloud-upload") }}</span>
  {% if account.result_count %}
  <h2>No workouts on this machine yet</h2>
  <a class="button tinted" href="/logbook">Show all workouts</a>
  {% else %}
  <h2>No workouts yet</h2>
  <p class="secondary">In the Splitline app, open Settings, then Logbook, and sign in. Your workouts appear here as they sync.</p>
  <a class="button tinted" href="/archives">{{ ui.icon("upload") }}Import an archive</a>
  {% endif %}
</section>
{% endfor %}

{% if logbook.page_count > 1 %}
<nav class="pagination" aria-label="Pages">
  {{ page_link(logbook.page_number - 1, "chevron-left", "Newer workouts") }}
  <span class="secondary small">Page {{ logbook.page_number }} of {{ logbook.page_count }}</span>
  {{ page_link(logbook.page_number + 1, "chevron-right", "Older workouts") }}
</nav>
{% endif %}
{% endblock %}
