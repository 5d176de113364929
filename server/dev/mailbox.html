<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Development mailbox</title>
<style>
  :root { color-scheme: light dark; font: 15px/1.5 Inter, system-ui, sans-serif; }
  body { max-width: 640px; margin: 32px auto; padding: 0 16px; }
  details { margin-block: 10px; border: 1px solid #8884; border-radius: 18px; overflow: hidden; }
  summary { padding: 14px 16px; cursor: pointer; }
  iframe { display: block; width: 100%; height: 580px; border: 0; }
</style>
<h1>Development mailbox</h1>
{% for mail in mails %}
<details {{ "open" if loop.first }}>
  <summary><strong>{{ mail.subject }}</strong> · {{ mail.to }}</summary>
  <iframe title="{{ mail.subject }}" srcdoc="{{ mail.html | replace('<head>', '<head><base target=_blank>') }}"></iframe>
</details>
{% else %}
<p>No mail yet. Register or reset a password, then reload this page.</p>
{% endfor %}
</html>
