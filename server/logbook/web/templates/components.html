{% macro icon(name) -%}
<svg class="icon" aria-hidden="true"><use href="/static/icons.svg#{{ name }}"/></svg>
{%- endmacro %}

{% macro csrf_field() -%}
<input type="hidden" name="csrf_token" value="{{ get_csrf_token() }}">
{%- endmacro %}

{# An address that is longer than a line wraps before the at sign. #}
{% macro address(email) -%}
{% set local_part, domain = email.rsplit("@", 1) -%}
<strong class="address">{{ local_part }}<wbr>@{{ domain }}</strong>
{%- endmacro %}

{% macro hero(icon_name, heading, tone="") %}
<header class="card hero stack {{ 'tone-' ~ tone if tone }}">
  <span class="icon-tile large">{{ icon(icon_name) }}</span>
  <h1>{{ heading }}</h1>
  <p class="secondary">{{ caller() }}</p>
</header>
{% endmacro %}

{% macro title_bar(heading, back_path) %}
<header class="title-bar">
  <a class="button neutral round" href="{{ back_path }}" aria-label="Back">{{ icon("chevron-left") }}</a>
  <h1>{{ heading }}</h1>
</header>
{% endmacro %}

{% macro figure(label, value, unit="") %}
<div>
  <dt class="secondary">{{ label }}</dt>
  <dd class="number">{{ value }}{% if unit %}<span class="unit">{{ unit }}</span>{% endif %}</dd>
</div>
{% endmacro %}

{# The caller renders the control and receives the attributes that describe its state. #}
{% macro field(name, label, hint="") %}
{% set error = errors.get(name) %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  <div class="control">
    {{ caller({
      "id": name,
      "name": name,
      "required": "",
      "aria-describedby": name ~ "-message" if error or hint else none,
      "aria-invalid": "true" if error else none,
      "autofocus": "" if error else none,
    }) }}
  </div>
  {% if error %}
  <p id="{{ name }}-message" class="field-error" role="alert">{{ error }}</p>
  {% elif hint %}
  <p id="{{ name }}-message" class="secondary small">{{ hint }}</p>
  {% endif %}
</div>
{% endmacro %}

{% macro email_field() %}
{% call(attributes) field("email", "Email") %}
<input type="email" autocomplete="username" autocapitalize="none" spellcheck="false" maxlength="254" value="{{ values.get('email', '') }}"{{ attributes | xmlattr }}>
{% endcall %}
{% endmacro %}

{% macro password_field(label, is_new=false) %}
{% set name = "new_password" if is_new else "password" %}
{% call(attributes) field(name, label, "At least %d characters." % min_password_length if is_new else "") %}
<input type="password" autocomplete="{{ 'new-password' if is_new else 'current-password' }}" autocapitalize="none" spellcheck="false"{{ attributes | xmlattr }}>
<button class="password-toggle" type="button" aria-label="Show characters" aria-controls="{{ name }}" aria-pressed="false" hidden>{{ icon("eye") }}{{ icon("eye-off") }}</button>
{% endcall %}
{% endmacro %}

{# Tells a password manager which account the form is for. #}
{% macro hidden_username(email) -%}
<input type="email" autocomplete="username" value="{{ email }}" hidden>
{%- endmacro %}
