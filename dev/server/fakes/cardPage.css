:root {
  color-scheme: light dark;
  --background: #ffffff;
  --surface: #f3f6f9;
  --border: #e5e9ef;
  --input-border: #8590a2;
  --text: #0f172a;
  --text-muted: #5b6676;
  --accent: #066fae;
  --success: #047857;
  --success-tint: #d1fae5;
  --warning: #92400e;
  --warning-tint: #fef3c7;
  --danger: #b91c1c;
  --danger-tint: #fee2e2;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #1e293b;
    --surface: #273449;
    --border: #334155;
    --input-border: #64748b;
    --text: #f1f5f9;
    --text-muted: #a9b6c8;
    --accent: #40b9f9;
    --success: #34d399;
    --success-tint: #213d46;
    --warning: #fbbf24;
    --warning-tint: #393b38;
    --danger: #fca5a5;
    --danger-tint: #393848;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 440px;
  margin: 0 auto;
  padding: 16px 20px 24px;
  background: var(--background);
  color: var(--text);
  font:
    16px/1.4 -apple-system,
    Roboto,
    'Helvetica Neue',
    Arial,
    sans-serif;
}
header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding-bottom: 14px;
  border-bottom: 1px solid var(--border);
}
h1 {
  font-size: 26px;
  letter-spacing: -0.02em;
}
p {
  color: var(--text-muted);
  font-size: 14px;
}
button,
input {
  width: 100%;
  color: inherit;
  font: inherit;
  font-variant-numeric: tabular-nums;
}
button {
  border: 0;
  cursor: pointer;
}
button:active {
  opacity: 0.75;
}
form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
  margin: 16px 0 20px;
}
label {
  display: grid;
  gap: 6px;
  font-size: 14px;
  font-weight: 600;
}
input {
  height: 48px;
  padding: 0 14px;
  border: 1px solid var(--input-border);
  border-radius: 10px;
  background: none;
  font-size: 16px;
  font-weight: 400;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -1px;
}

.full-width {
  grid-column: 1 / -1;
}
.submit {
  height: 52px;
  margin-top: 4px;
  border-radius: 10px;
  background: #047857;
  color: #ffffff;
  font-weight: 700;
}
.badge {
  padding: 4px 10px;
  border-radius: 999px;
  font-size: 12px;
  font-weight: 700;
}
.alert {
  padding: 10px 14px;
  border-radius: 10px;
}
.test-card {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 44px;
  margin-top: 6px;
  padding: 0 14px;
  border-radius: 10px;
  background: var(--surface);
  font-size: 14px;
}
.result {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding-top: 56px;
  text-align: center;
}
.result svg {
  width: 72px;
  height: 72px;
  margin-bottom: 8px;
  padding: 20px;
  border-radius: 50%;
  fill: none;
  stroke: currentColor;
  stroke-width: 2.5;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.success {
  background: var(--success-tint);
  color: var(--success);
}
.warning {
  background: var(--warning-tint);
  color: var(--warning);
}
.danger {
  background: var(--danger-tint);
  color: var(--danger);
}
