<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{% endblock %} · Layerworth</title>
  <link rel="icon" href="data:,">
  <style>{% include "pages/page.css" %}</style>
</head>
<body>
  <header>
    <div class="column">
      <a class="brand" href="/">
        <svg width="28" height="28" viewBox="0 0 48 48" fill="var(--primary)" aria-hidden="true">
          <rect x="6" y="5" width="15" height="8" rx="4" fill="var(--success)"/>
          <rect x="6" y="15" width="15" height="8" rx="4"/>
          <rect x="6" y="25" width="25" height="8" rx="4"/>
          <rect x="6" y="35" width="36" height="8" rx="4"/>
        </svg>
        Layerworth
      </a>
      <nav aria-label="Legal">
        <a href="{% url 'privacy' %}"{% if page_name == "privacy" %} aria-current="page"{% endif %}>Privacy</a>
        <a href="{% url 'terms' %}"{% if page_name == "terms" %} aria-current="page"{% endif %}>Terms</a>
      </nav>
    </div>
  </header>
  <main class="column">
    {% block content %}{% endblock %}
  </main>
  <footer>
    <div class="column">{{ operator_name }} · <a href="mailto:{{ operator_email }}">{{ operator_email }}</a></div>
  </footer>
</body>
</html>
