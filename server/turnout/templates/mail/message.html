{# Mail clients need tables and inline styles, and block SVG and remote images. #}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ mail.subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 12px; background: #f1f3f5; color: #111111; font-family: Outfit, 'Avenir Next', 'Segoe UI', Helvetica, Arial, sans-serif;">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 520px; table-layout: fixed; overflow-wrap: break-word;">
      <tr>
        <td style="padding: 22px 28px; border-radius: 24px 24px 0 0; background: #000000;">
          <table role="presentation" cellpadding="0" cellspacing="0">
            <tr>
              <td style="padding: 4px; border-radius: 10px; background: #ffcc00;">
                {# The logo: a die whose pips form a T. #}
                <table role="presentation" cellpadding="0" cellspacing="2">
                  {% for pips in [[1, 1, 1], [0, 1, 0], [0, 1, 0]] %}
                  <tr>
                    {% for has_pip in pips %}
                    <td width="7" height="7" style="border-radius: 50%; background: {{ '#000000' if has_pip else '#ffcc00' }};"></td>
                    {% endfor %}
                  </tr>
                  {% endfor %}
                </table>
              </td>
              <td style="padding-left: 12px; color: #ffffff; font-size: 24px; font-weight: 700; letter-spacing: -0.5px;">Turnout</td>
            </tr>
          </table>
        </td>
      </tr>
      <tr>
        <td style="padding: 28px; border-radius: 0 0 24px 24px; background: #ffffff; font-size: 16px; line-height: 24px;">
          <h1 style="margin: 0; font-size: 24px; line-height: 30px; letter-spacing: -0.3px;">{{ mail.subject }}</h1>
          {% for line in mail.body.splitlines() if line %}
          <p style="margin: 12px 0 0;">{{ line }}</p>
          {% endfor %}
          {% if mail.code %}
          <p style="margin: 24px 0 0; padding: 20px 0; border-radius: 14px; background: #fff6cf; font-size: 36px; line-height: 40px; font-weight: 700; letter-spacing: 8px; text-align: center;">{{ mail.code }}</p>
          {% endif %}
          {% if mail.attachment_filename %}
          <p style="margin: 24px 0 0; padding: 14px 16px; border-radius: 14px; background: #f1f3f5;">Attached: <strong>{{ mail.attachment_filename }}</strong></p>
          {% endif %}
        </td>
      </tr>
      <tr>
        <td style="padding: 20px 28px; color: #5a6069; font-size: 13px; line-height: 19px;">
          {% include "mail/footer.txt" %}
        </td>
      </tr>
    </table>
  </body>
</html>
