<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Kailiao test logins</title>
    <style>
      :root {
        --background: #f9fafb;
        --surface: #ffffff;
        --border: #e5e7eb;
        --text: #111827;
        --text-secondary: #4b5563;
        --primary: #047857;
        --primary-subtle: #e3f8ee;
        --premium: #6d28d9;
        --premium-subtle: #f0ebfe;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #0b1220;
          --surface: #172033;
          --border: #2b364b;
          --text: #f9fafb;
          --text-secondary: #b6bdc9;
          --primary: #6ee7b7;
          --primary-subtle: #0c3b30;
          --premium: #c4b5fd;
          --premium-subtle: #2a1f4d;
        }
      }
      body {
        margin: 0;
        background: var(--background);
        color: var(--text);
        font: 16px/1.4 Inter, system-ui, sans-serif;
      }
      main {
        display: grid;
        gap: 12px;
        max-width: 400px;
        margin: 0 auto;
        padding: 24px 16px;
      }
      header {
        margin-bottom: 4px;
        padding: 24px;
        border-radius: 24px;
        background: linear-gradient(135deg, #05835e, #064e3b);
        color: #ffffff;
      }
      h1 {
        margin: 0 0 4px;
        font-size: 26px;
        font-weight: 800;
      }
      p {
        margin: 0;
        font-size: 14px;
      }
      button {
        display: flex;
        align-items: center;
        gap: 12px;
        width: 100%;
        padding: 14px 16px;
        border: 1px solid var(--border);
        border-radius: 16px;
        background: var(--surface);
        color: inherit;
        font: inherit;
        font-weight: 600;
        text-align: left;
        cursor: pointer;
      }
      button:hover,
      button:active {
        border-color: var(--primary);
      }
      small {
        display: block;
        color: var(--text-secondary);
        font-size: 14px;
        font-weight: 400;
      }
      .glyph {
        display: grid;
        flex: none;
        place-items: center;
        width: 44px;
        height: 44px;
        border-radius: 14px;
        background: var(--premium-subtle);
        color: var(--premium);
        font-size: 21px;
      }
      .glyph.free {
        background: var(--primary-subtle);
        color: var(--primary);
      }
      .cancel {
        justify-content: center;
        border-color: transparent;
        background: none;
        color: var(--text-secondary);
      }
    </style>
  </head>
  <body>
    <main>
      <header>
        <h1>Choose a test login</h1>
        <p>This page stands in for Sign in with Apple while you develop Kailiao.</p>
      </header>
      {% for button in buttons %}
      <form method="post" action="{% url 'apple-callback' %}">
        <input type="hidden" name="state" value="{{ state }}" />
        <input type="hidden" name="code" value="{{ button.code }}" />
        <input type="hidden" name="id_token" value="{{ button.id_token }}" />
        <button aria-label="{{ button.login.title }}" aria-describedby="about-{{ forloop.counter }}">
          <span class="glyph {{ button.login.tier }}" lang="zh-Hans">{{ button.login.glyph }}</span>
          <span>
            <span>{{ button.login.title }}</span>
            <small id="about-{{ forloop.counter }}">{{ button.login.description }}</small>
          </span>
        </button>
      </form>
      {% endfor %}
      <form method="post" action="{% url 'apple-callback' %}">
        <input type="hidden" name="state" value="{{ state }}" />
        <input type="hidden" name="error" value="{{ cancellation_error }}" />
        <button class="cancel">Cancel</button>
      </form>
    </main>
  </body>
</html>
