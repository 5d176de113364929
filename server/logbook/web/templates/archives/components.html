{% macro job_heading(job) -%}
{{ {
  ("export", "queued"): "Waiting to start",
  ("export", "running"): "Preparing your archive",
  ("export", "succeeded"): "Your archive is ready",
  ("export", "failed"): "The archive couldn't be made",
  ("import", "queued"): "Waiting to start",
  ("import", "running"): "Importing your archive",
  ("import", "succeeded"): "Import finished",
  ("import", "failed"): "The import failed",
}[(job.kind, job.status)] }}
{%- endmacro %}

{% macro job_icon_name(job) -%}
{{ "triangle-alert" if job.status == "failed" else "download" if job.kind == "export" else "upload" }}
{%- endmacro %}
