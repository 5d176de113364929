{% extends "base.html" %}
{% from "results/components.html" import machine_names %}
{% set section = "/logbook" %}
{% block title %}{{ title }}{% endblock %}
{% block content %}
{% set is_bike = result.machine_type == "bike" %}
{% set pace_distance_m = 1000 if is_bike else 500 %}
{% set rate_unit = "rpm" if is_bike else "spm" %}
{{ ui.title_bar(title, "/logbook") }}
<section class="card hero stack">
  <p class="label">
    {{ machine_names[result.machine_type] }} · {{ local_start.strftime("%a %-d %b %Y, %H:%M" if result.has_time_of_day else "%a %-d %b %Y") }}
    {% if result.state == "interrupted" %}· Interrupted{% endif %}
  </p>
  <p class="spread">
    <span class="number headline">{{ result.distance_m | number }}<span class="unit">m</span></span>
    <span class="number headline">{{ result.total_time_tenths | time }}</span>
  </p>
  <dl class="figures">
    {{ ui.figure("Pace /%d m" % pace_distance_m, result.total_time_tenths | pace(result.distance_m, pace_distance_m)) }}
    {{ ui.figure("Power", result.avg_watts | number, "W") }}
    {{ ui.figure("Rate", result.avg_spm | number, rate_unit) }}
    {{ ui.figure("Avg HR", result.avg_hr | number) }}
  </dl>
</section>

{% if result.note %}
<section class="card stack">
  <h2>Note</h2>
  <p class="secondary note" dir="auto">{{ result.note }}</p>
</section>
{% endif %}

{% if result.splits %}
<section class="card table-scroll">
  <h2 id="splits">Splits</h2>
  <table aria-labelledby="splits">
    <thead class="label">
      <tr>{% for heading in ["#", "Time", "m", "Pace", rate_unit, "HR"] %}<th scope="col">{{ heading }}</th>{% endfor %}</tr>
    </thead>
    <tbody class="number">
      {% set counter = namespace(work_count=0) %}
      {% for split in result.splits %}
      {% set counter.work_count = counter.work_count + (0 if split.is_rest else 1) %}
      <tr class="{{ 'rest' if split.is_rest }}">
        <th scope="row">{{ "Rest" if split.is_rest else counter.work_count }}</th>
        <td>{{ split.time_tenths | time }}</td>
        <td>{{ split.distance_m | number }}</td>
        {% set pace = "" if split.is_rest else split.time_tenths | pace(split.distance_m, pace_distance_m) %}
        {% if split.is_target_met is none %}
        <td>{{ pace }}</td>
        {% else %}
        <td class="target {{ 'tone-success' if split.is_target_met else 'tone-danger' }}">
          {{- ui.icon("check" if split.is_target_met else "x") }}{{ pace }}
          {{- "" }}<span class="visually-hidden">{{ "On target" if split.is_target_met else "Target missed" }}</span></td>
        {% endif %}
        <td>{{ "" if split.is_rest else split.spm | number }}</td>
        <td>{{ split.hr | number }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</section>
{% endif %}

<dl class="card figures">
  {{ ui.figure("Calories", result.calories | number) }}
  {{ ui.figure("Strokes", result.stroke_count | number) }}
  {{ ui.figure("Drag", result.drag_factor | number) }}
  {{ ui.figure("Max HR", result.max_hr | number) }}
</dl>
<a class="button tinted tone-danger" href="/logbook/{{ result.id }}/delete">{{ ui.icon("trash-2") }}Delete from logbook</a>
{% endblock %}
