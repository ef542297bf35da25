/* The app's design tokens. --field-border is stronger than --border, to reach 3:1 contrast. */

@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('fonts/inter-latin-wght-normal.woff2') format('woff2');
}

:root {
  --background: #f4f6fa;
  --surface: #ffffff;
  --surface-raised: #eaeff6;
  --border: #dce2ec;
  --field-border: #818da2;
  --text: #0b1220;
  --text-secondary: #526078;
  --accent: #08703a;
  --accent-tint: #08703a1f;
  --on-accent: #ffffff;
  --warning: #8a5200;
  --warning-tint: #8a52001f;
  --danger: #b81f32;
  --danger-tint: #b81f321f;

  --radius-tile: 14px;
  --radius-button: 15px;
  --radius-card: 22px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #060a16;
    --surface: #0f1626;
    --surface-raised: #182238;
    --border: #222d45;
    --field-border: #55637f;
    --text: #f4f7fb;
    --text-secondary: #9aa8bf;
    --accent: #3be37f;
    --accent-tint: #3be37f1f;
    --on-accent: #04140b;
    --warning: #fbc02d;
    --warning-tint: #fbc02d1f;
    --danger: #ff7b86;
    --danger-tint: #ff7b861f;
  }
}
