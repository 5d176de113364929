{% extends "base.html" %}
{% from "archives/components.html" import job_heading, job_icon_name %}
{% set section = "/archives" %}
{% block title %}Archive{% endblock %}
{% block content %}
<header class="card hero stack">
  <h1>Take your logbook with you</h1>
  <p class="secondary">An archive is one file with every workout, split and stroke. Keep it as a backup, or move it to another Splitline server.</p>
</header>
<div class="columns">
  <form class="card push-down" method="post" action="/archives/export">
    <span class="icon-tile">{{ ui.icon("download") }}</span>
    <div>
      <h2>Download</h2>
      <p class="secondary small">We'll pack your logbook into a ZIP file. It stays here for 24 hours.</p>
    </div>
    <dl class="figures">{{ ui.figure("Workouts", account.result_count | number) }}</dl>
    {{ ui.csrf_field() }}
    <button class="button">Make an archive</button>
  </form>
  <form class="card push-down" method="post" action="/archives/import" enctype="multipart/form-data">
    <span class="icon-tile">{{ ui.icon("upload") }}</span>
    <div>
      <h2>Import</h2>
      <p class="secondary small">Adds the workouts that aren't here yet. Nothing is doubled.</p>
    </div>
    {{ ui.csrf_field() }}
    {% call(attributes) ui.field("archive", "Archive file", "A ZIP file of up to %s." % (max_archive_bytes | filesizeformat)) %}
    <input type="file" accept=".zip,application/zip" data-max-bytes="{{ max_archive_bytes }}"{{ attributes | xmlattr }}>
    {% endcall %}
    <p class="busy-message secondary small" role="status">Uploading. Keep this page open.</p>
    <button class="button neutral">Import archive</button>
  </form>
</div>
{% if jobs %}
<h2 class="label section-heading">Last 24 hours</h2>
<ul class="card list">
  {% for job in jobs %}
  <li>
    <a class="row" href="/archives/{{ job.id }}">
      <span class="icon-tile {{ 'tone-danger' if job.status == 'failed' }}">{{ ui.icon(job_icon_name(job)) }}</span>
      <span class="row-text">
        <strong>{{ job_heading(job) }}</strong>
        <span class="secondary small">{{ job.created_at | age }}</span>
      </span>
      <span class="secondary">{{ ui.icon("chevron-right") }}</span>
    </a>
  </li>
  {% endfor %}
</ul>
{% endif %}
{% endblock %}
