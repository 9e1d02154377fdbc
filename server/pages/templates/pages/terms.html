{% extends "pages/base.html" %}
{% block title %}Terms of use{% endblock %}
{% block content %}
<h1>Terms of use</h1>
<p class="lead">
  These terms are between you and {{ operator_name }} (“we”). They cover the Layerworth app, its sync
  service and its dashboard.
</p>

<section class="card summary">
  <h2>In short</h2>
  <ul>
    <li>Your data is yours. You can export or delete it at any time, on any plan.</li>
    <li>Prices are worked out from the figures you enter. Check a quote before you send it.</li>
    <li>Layerworth Pro is billed by your app store, and you cancel it there.</li>
  </ul>
</section>

<h2>The service</h2>
<p>
  Layerworth works out the cost and price of 3D prints, makes quotes and job sheets, and tracks
  orders. You may use it for your own work or business. The app works offline and without an account.
</p>

<h2>Your account</h2>
<p>
  You need an account only for sync and the dashboard. You sign in with a code sent to your e-mail
  address, so anyone who can read your e-mail can sign in as you. Keep it secure. If you lose a
  device, sign out everywhere from the Account screen.
</p>

<h2>Your data</h2>
<p>
  You keep all rights to what you enter. You allow us to store it and pass it between your devices,
  and nothing more. You must have the right to use your logo and your clients’ details. The
  <a href="{% url 'privacy' %}">privacy policy</a> lists what we store.
</p>

<h2>Quotes and estimates</h2>
<p>
  Results depend on your rates and on the estimates in your files, and the weight of an unsliced
  model is approximate. You are responsible for the prices, taxes and warranty terms that you offer.
  Layerworth is not tax or accounting advice, and a quote is not a tax invoice. We are not a party to
  your orders, and payments through your payment link never pass through us.
</p>

<h2>Plans and payment</h2>
<dl class="card">
  <div>
    <dt>Free</dt>
    <dd>One printer, three materials and three active orders. Quotes carry a watermark. Sync is included.</dd>
  </div>
  <div>
    <dt>Pro, monthly or yearly</dt>
    <dd>
      Renews automatically at the price shown by the store, unless you cancel in your store account at
      least 24 hours before the period ends.
      <small>After you cancel, Pro lasts until the end of the period you have paid for.</small>
    </dd>
  </div>
  <div>
    <dt>Pro, lifetime</dt>
    <dd>One payment, with no renewal.</dd>
  </div>
</dl>
<p>
  The App Store or Google Play takes the payment and handles refunds under its own terms. If Pro
  lapses, nothing is deleted: records beyond the free limits stay readable, but cannot be edited.
  Deleting your account does not cancel a subscription.
</p>

<h2>Fair use</h2>
<p>
  Do not use the service to break the law, reach other people’s data, overload the server or store
  things unrelated to your workshop. We may suspend an account that does.
</p>

<h2>Availability and liability</h2>
<p>
  We work to keep sync running, but cannot promise that it is never interrupted, so keep your own
  backups. As far as the law allows, the service is provided as it is, and we are not liable for lost
  profit or indirect loss. Nothing here limits your statutory rights, or any liability that cannot be
  limited by law.
</p>

<h2>Changes and ending</h2>
<p>
  You can stop using Layerworth and <a href="{% url 'privacy' %}#delete-account">delete your account</a>
  whenever you like. If we make an important change to these terms or close the service, we will tell
  you beforehand by e-mail, so that you have time to export your data. Send questions to
  <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>.
</p>
{% endblock %}
