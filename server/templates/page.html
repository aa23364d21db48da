<!doctype html>
<html lang="{{ catalog.language_tag }}" dir="{{ catalog.direction }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>{{ text.title }} · Lumela</title>
    <style nonce="{{ nonce }}">{% include "page.css" %}</style>
  </head>
  <body>
    <header lang="en">Lumela</header>
    <main>
      <h1>{{ text.title }}</h1>
      {%- for paragraph in text.paragraphs %}
      <p>{{ paragraph }}</p>
      {%- endfor %}
      {%- match action %}
      {%- when Action::None %}
      {%- when Action::OpenApp { url } %}
      <a class="button" href="{{ url }}">{{ catalog.open_app_button }}</a>
      {%- when Action::ForwardFragment { url } %}
      <a class="button" href="{{ url }}">{{ catalog.open_app_button }}</a>
      <script nonce="{{ nonce }}">
        const link = document.querySelector('.button');
        link.href += `?${new URLSearchParams(location.hash.slice(1))}`;
        location.replace(link.href);
      </script>
      {%- when Action::RequestDeletion { email, error } %}
      <form method="post" action="/account/delete">
        <label for="email">{{ catalog.email_label }}</label>
        <input id="email" name="email" type="email" dir="ltr" autocomplete="email" maxlength="254" required value="{{ email }}"
          {%- if error.is_some() %} aria-describedby="error"{% endif %}>
        {%- if let Some(error) = error %}
        <p id="error" role="alert">{{ error }}</p>
        {%- endif %}
        <button class="button">{{ catalog.send_link_button }}</button>
      </form>
      {%- when Action::ConfirmDeletion { email, token } %}
      <p class="address" dir="ltr">{{ email }}</p>
      <form method="post" action="/account/delete/confirm">
        <input type="hidden" name="token" value="{{ token }}">
        <button class="button destructive">{{ catalog.delete_button }}</button>
      </form>
      {%- endmatch %}
    </main>
    {%- if let Some(contact_email) = contact_email %}
    <footer>{{ catalog.contact_hint }} <a href="mailto:{{ contact_email }}" dir="ltr">{{ contact_email }}</a></footer>
    {%- endif %}
  </body>
</html>
