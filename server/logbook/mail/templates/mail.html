<!doctype html>
{#- Mail clients need tables and inline styles; those that support it apply the dark rules. #}
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>{{ message.subject }}</title>
<style>
@media (prefers-color-scheme: dark) {
  .page { background: #151718 !important; }
  .card { background: #1E2024 !important; border-color: #2E3136 !important; }
  .primary { color: #FFFFFF !important; }
  .secondary { color: #A3A8AF !important; border-color: #2E3136 !important; }
  .accent { color: #8DC28A !important; }
  .button { background: #8DC28A !important; color: #12170F !important; }
}
</style>
</head>
<body class="page" style="margin:0;background:#F3F4F1">
<table class="page" role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background:#F3F4F1">
<tr><td align="center" style="padding:32px 16px">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px;table-layout:fixed;font-family:Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
  <tr><td style="padding:0 4px 16px">
    <span class="primary" style="font-size:24px;font-weight:700;letter-spacing:-0.6px;color:#15181A">Splitline</span>
    <span class="accent" style="padding-left:6px;font-size:11px;font-weight:700;letter-spacing:1.3px;text-transform:uppercase;color:#2B6E3A">Logbook</span>
  </td></tr>
  <tr><td class="card" style="padding:28px 24px;background:#FFFFFF;border:1px solid #E0E2DE;border-radius:18px">
    <h1 class="primary" style="margin:0 0 12px;font-size:26px;line-height:1.2;letter-spacing:-0.6px;color:#15181A">{{ message.heading }}</h1>
    <p class="secondary" style="margin:0 0 24px;font-size:15px;line-height:1.55;color:#565C63">{{ message.body }}</p>
    <a class="button" href="{{ link }}" style="display:block;padding:15px 24px;border-radius:25px;background:#2B6E3A;color:#FFFFFF;font-size:15px;line-height:20px;font-weight:700;text-align:center;text-decoration:none">{{ message.button_label }}</a>
    <p class="secondary" style="margin:24px 0 0;font-size:13px;line-height:1.55;color:#565C63">{{ message.footnote }}</p>
    <p class="secondary" style="margin:20px 0 0;padding-top:20px;border-top:1px solid #E0E2DE;font-size:13px;line-height:1.55;color:#565C63">
      If the button doesn't work, copy this address into your browser:<br>
      <span class="accent" style="word-break:break-all;color:#2B6E3A">{{ link }}</span>
    </p>
  </td></tr>
  <tr><td class="secondary" style="padding:16px 4px 0;font-size:13px;word-break:break-word;color:#565C63">Sent to {{ recipient }}</td></tr>
</table>
</td></tr>
</table>
</body>
</html>
