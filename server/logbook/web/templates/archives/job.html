{% extends "base.html" %}
{% from "archives/components.html" import job_heading, job_icon_name %}
{% block title %}{{ job_heading(job) }}{% endblock %}
{% block head %}
{% if job.is_active %}
<script type="module" src="/static/job.js"></script>
<noscript><meta http-equiv="refresh" content="2"></noscript>
{% endif %}
{% endblock %}
{% block content %}
{% call ui.hero(job_icon_name(job), job_heading(job), "danger" if job.status == "failed" else "") %}
  {% if job.is_active %}
  You can leave this page and come back later.
  {% elif job.status == "failed" %}
  {{ job.failure_reason }}
  {% elif job.kind == "export" %}
  It has every workout, split and stroke, and stays here for 24 hours.
  {% else %}
  Your signed-in phones get the new workouts by themselves.
  {% endif %}
{% endcall %}

{% if job.is_active %}
<div class="card stack">
  <label class="spread" for="progress">
    <strong>Workouts</strong>
    <span class="secondary small">{% if job.total_count %}{{ job.processed_count | number }} of {{ job.total_count | number }}{% else %}Getting ready{% endif %}</span>
  </label>
  <progress id="progress" value="{{ job.processed_count }}" max="{{ job.total_count or 1 }}"></progress>
</div>
{% elif job.status == "succeeded" and job.kind == "export" %}
<a class="button" href="/archives/{{ job.id }}/download">{{ ui.icon("download") }}Download archive</a>
{% elif job.status == "succeeded" %}
<dl class="card figures">
  {{ ui.figure("Added", job.added_count | number) }}
  {{ ui.figure("Updated", job.updated_count | number) }}
  {{ ui.figure("Already here", (job.total_count - job.added_count - job.updated_count) | number) }}
</dl>
<a class="button" href="/logbook">See your workouts</a>
{% endif %}
<a class="button neutral" href="/archives">{{ "Try again" if job.status == "failed" else "Back to Archive" }}</a>
{% endblock %}
