{#- Mail clients support only tables and inline styles reliably, and some drop the html element's attributes. -#}
<!doctype html>
<html lang="{{ catalog.language_tag }}" dir="{{ catalog.direction }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light only">
    <title>{{ text.subject }}</title>
  </head>
  <body style="margin: 0; background: #FAF7F5">
    <table role="presentation" lang="{{ catalog.language_tag }}" dir="{{ catalog.direction }}" width="100%" cellpadding="0" cellspacing="0" style="background: #FAF7F5">
      <tr>
        <td align="center" style="padding: 32px 16px">
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 440px; text-align: center; color: #3D3734; font: 16px/24px -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
            <tr>
              <td style="padding-bottom: 20px; color: #8F5A5A; font: 30px/36px 'Cormorant Garamond', Georgia, serif">Lumela</td>
            </tr>
            <tr>
              <td style="padding: 32px 24px; background: #FFFFFF; border: 1px solid #E8E0DB; border-radius: 20px">
                <h1 style="margin: 0 0 12px; color: #191716; font: 26px/32px 'Cormorant Garamond', Georgia, serif">{{ text.subject }}</h1>
                <p style="margin: 0 0 24px">{{ text.body }}</p>
                <a href="{{ link }}" style="display: block; padding: 14px 16px; background: #9C686D; border-radius: 14px; color: #FFFFFF; font-weight: 600; text-decoration: none">{{ text.button }}</a>
                {%- if let Some(code) = code %}
                <p style="margin: 28px 0 12px; color: #665E59; font-size: 15px">{{ catalog.code_hint }}</p>
                <p dir="ltr" style="margin: 0; padding: 16px 0 16px 8px; background: #F7ECEC; border-radius: 12px; color: #191716; font-size: 30px; font-weight: 600; line-height: 36px; letter-spacing: 8px">{{ code }}</p>
                {%- endif %}
              </td>
            </tr>
            <tr>
              <td style="padding: 20px 16px 0; color: #665E59; font-size: 13px; line-height: 20px">{{ text.footer }}</td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
