<!doctype html>
{# Mail clients need tables and inline styles, and most of them drop SVG. #}
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{{ text.subject }}</title>
  <style>
    @media (prefers-color-scheme: dark) {
      .page { background: #0b1326 !important; color: #dae2fd !important; }
      .card { background: #171f33 !important; border-color: #2a3247 !important; }
      .code { background: #222a3d !important; color: #adc6ff !important; }
      .muted { color: #9ba1b4 !important; border-color: #2a3247 !important; }
      .layer { background: #adc6ff !important; }
      .top-layer { background: #34d399 !important; }
    }
  </style>
</head>
<body class="page" style="margin: 0; background: #f4f6fb; color: #111a2e;">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
    <tr>
      <td align="center" style="padding: 32px 16px;">
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0"
               style="max-width: 440px; text-align: left; font: 14px/22px Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;">
          <tr>
            <td width="28" style="padding-bottom: 16px; font-size: 0; line-height: 0;">
              <div class="top-layer" style="width: 8px; height: 4px; border-radius: 2px; background: #066b4a;"></div>
              <div class="layer" style="width: 8px; height: 4px; margin-top: 1px; border-radius: 2px; background: #005ac2;"></div>
              <div class="layer" style="width: 13px; height: 4px; margin-top: 1px; border-radius: 2px; background: #005ac2;"></div>
              <div class="layer" style="width: 18px; height: 4px; margin-top: 1px; border-radius: 2px; background: #005ac2;"></div>
            </td>
            <td style="padding-bottom: 16px; font-size: 16px; font-weight: 700;">Layerworth</td>
          </tr>
          <tr>
            <td colspan="2" class="card" style="padding: 24px; border: 1px solid #d8deeb; border-radius: 6px; background: #ffffff;">
              <h1 style="margin: 0 0 8px; font-size: 24px; line-height: 32px; font-weight: 600;">{{ text.heading }}</h1>
              <p style="margin: 0 0 20px;">{{ text.instruction }}</p>
              <p class="code" style="margin: 0 0 12px; padding: 16px 0 16px 8px; border-radius: 4px; background: #e9edf6; color: #005ac2; text-align: center; letter-spacing: 8px; font: 700 30px/36px 'JetBrains Mono', Menlo, Consolas, monospace;">{{ code }}</p>
              <p style="margin: 0 0 20px;">{{ validity }}</p>
              <p class="muted" style="margin: 0; padding-top: 16px; border-top: 1px solid #d8deeb; color: #555e73; font-size: 12px; line-height: 18px;">{{ text.warning }}</p>
            </td>
          </tr>
          <tr>
            <td colspan="2" class="muted" style="padding-top: 16px; color: #555e73; font-size: 12px;">{{ operator_name }}</td>
          </tr>
        </table>
      </td>
    </tr>
  </table>
</body>
</html>
