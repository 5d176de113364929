{% extends "base.html" %}
{% set section = "/account" %}
{% block title %}Account{% endblock %}
{% block content %}
<header class="card hero stack">
  <h1 class="label">Account</h1>
  <p class="account-email">{{ ui.address(account.email) }}</p>
  <p class="secondary small">Logging since {{ account.created_at.strftime("%B %Y") }}</p>
</header>
<div class="columns">
  <form class="card push-down" method="post">
    <div>
      <h2>Change password</h2>
      <p class="secondary small">Your phones and other browsers will be signed out.</p>
    </div>
    {{ ui.csrf_field() }}
    {{ ui.hidden_username(account.email) }}
    {{ ui.password_field("Current password") }}
    {{ ui.password_field("New password", is_new=true) }}
    <button class="button">Change password</button>
  </form>
  <div class="stack stretch">
    <form class="card push-down" method="post" action="/sign-out">
      <div>
        <h2>This browser</h2>
        <p class="secondary small">Signing out here leaves the app signed in.</p>
      </div>
      {{ ui.csrf_field() }}
      <button class="button neutral">{{ ui.icon("log-out") }}Sign out</button>
    </form>
    <section class="card push-down">
      <div>
        <h2>Delete account</h2>
        <p class="secondary small">Removes your account and logbook from this server. Workouts on your phone stay.</p>
      </div>
      <a class="button tinted tone-danger" href="/account/delete">{{ ui.icon("trash-2") }}Delete account</a>
    </section>
  </div>
</div>
{% endblock %}
