{% extends "base.html" %}
{% from "results/components.html" import row_content %}
{% block title %}Delete this workout{% endblock %}
{% block content %}
{% call ui.hero("trash-2", "Delete this workout?", "danger") %}It leaves your logbook for good, with its splits and strokes. The copy on your phone stays.{% endcall %}
<div class="card list"><div class="row">{{ row_content(result, title, "%-d %b %Y") }}</div></div>
<form method="post">
  {{ ui.csrf_field() }}
  <button class="button tone-danger">Delete workout</button>
</form>
<a class="button neutral" href="/logbook/{{ result.id }}">Keep it</a>
{% endblock %}
