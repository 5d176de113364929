{% import "components.html" as ui %}
{% set machine_names = {"rower": "Rower", "ski": "Ski", "bike": "Bike"} %}

{% macro row_content(result, title, date_format) %}
<span class="icon-tile">{{ ui.icon(result.machine_type) }}</span>
<span class="row-text">
  <strong class="truncate" dir="auto">{{ title }}</strong>
  <span class="secondary small">{{ result.local_date.strftime(date_format) }} · {{ machine_names[result.machine_type] }}</span>
</span>
<span class="row-figures">
  <span class="number">{{ result.distance_m | number }}<span class="unit">m</span></span>
  <span class="secondary small">{{ result.total_time_tenths | time }}</span>
</span>
{% endmacro %}
