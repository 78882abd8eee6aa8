/* The colour roles are those of the app's src/theme/colors.js. */
:root {
  color-scheme: light dark;
  --background: #f5f3ee;
  --raised: #fff;
  --border: #e6e2d8;
  --text: #0b1b32;
  --muted: #636666;
  --button: #0b1b32;
  --button-label: #fff;
  --focus: #a87912;
  --success: #046c4e;
  --success-soft: #ddf3e8;
  --warning: #8a5200;
  --warning-soft: #fcefcf;
  --danger: #b91c1c;
  --danger-soft: #fde3e1;
  --hero-start: #0d2137;
  --hero-end: #16365a;
  --hero-label: #a9cbf0;
  --hero-value: #fac775;
  --hero-divider: #ffffff26;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0a0f1e;
    --raised: #18254a;
    --border: #223158;
    --text: #f8fafc;
    --muted: #94a3b8;
    --button: #d4af37;
    --button-label: #2a2108;
    --focus: #d4af37;
    --success: #4ade80;
    --success-soft: #12352a;
    --warning: #fac775;
    --warning-soft: #382b12;
    --danger: #fca5a5;
    --danger-soft: #451a24;
    --hero-start: #18254a;
    --hero-end: #14304a;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 440px;
  min-height: 100dvh;
  margin: 0 auto;
  padding: clamp(24px, 7vh, 96px) 24px 12px;
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.45 'Inter Variable',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  text-wrap: pretty;
  -webkit-tap-highlight-color: transparent;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 32px;
  font-size: 1.375rem;
  font-weight: 700;
  letter-spacing: -0.02em;
}

main {
  flex: 1;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

strong {
  color: var(--text);
  font-weight: 600;
}

:focus-visible {
  outline: 2px solid var(--focus);
  outline-offset: 2px;
}

.lead {
  margin-top: 8px;
  color: var(--muted);
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.6;
  stroke-linecap: round;
  stroke-linejoin: round;
}

form {
  margin-top: 24px;
}

label {
  display: block;
  margin: 16px 0 6px;
  font-size: 0.8125rem;
  font-weight: 600;
}

.field {
  position: relative;
  color: var(--muted);
}

.field > .icon {
  position: absolute;
  top: calc(50% - 10px);
  left: 14px;
  pointer-events: none;
}

/* iOS zooms in on an input whose text is under 16px. */
.field input {
  width: 100%;
  min-height: 48px;
  padding: 0 14px 0 44px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--raised);
  color: var(--text);
  font: inherit;
  font-size: 1rem;
}

.field #password {
  padding-right: 48px;
}

.field input:focus {
  outline: 1.5px solid var(--focus);
  outline-offset: -1px;
}

.field.invalid input {
  border-color: var(--danger);
  outline-color: var(--danger);
}

button {
  border: 0;
  font: inherit;
  cursor: pointer;
}

button:active,
button:disabled,
a:active {
  opacity: 0.7;
}

button[type='submit'] {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  width: 100%;
  min-height: 50px;
  margin-top: 24px;
  padding: 0 20px;
  border-radius: 25px;
  background: var(--button);
  color: var(--button-label);
  font-weight: 600;
}

.password-toggle {
  position: absolute;
  top: 0;
  right: 0;
  width: 48px;
  height: 100%;
  padding: 0;
  border-radius: 12px;
  background: none;
  color: inherit;
  line-height: 0;
}

.password-toggle[aria-pressed='true'] .icon:first-child,
.password-toggle[aria-pressed='false'] .icon:last-child {
  display: none;
}

.hint,
.help {
  color: var(--muted);
  font-size: 0.8125rem;
}

.hint {
  margin-top: 8px;
}

.hint.error {
  color: var(--danger);
}

.help {
  margin-top: 20px;
  text-align: center;
  text-wrap: balance;
}

.alert {
  display: flex;
  gap: 10px;
  padding: 12px 14px;
  border-radius: 12px;
  background: var(--danger-soft);
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 600;
}

.badge {
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  margin: 48px 0 20px;
  border-radius: 50%;
}

.badge .icon {
  width: 28px;
  height: 28px;
}

.badge.success {
  background: var(--success-soft);
  color: var(--success);
}

.badge.warning {
  background: var(--warning-soft);
  color: var(--warning);
}

dl {
  margin-top: 24px;
  padding: 18px;
  border-radius: 18px;
  background: linear-gradient(135deg, var(--hero-start), var(--hero-end));
}

dt {
  color: var(--hero-label);
  font-size: 0.6875rem;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

dd {
  margin-top: 4px;
  color: var(--hero-value);
  font-size: 1rem;
  font-weight: 600;
  -webkit-user-select: all;
  user-select: all;
}

/* A line break after a hyphen would hide whether the hyphen is part of the address. */
dd span {
  display: inline-block;
}

dd + dt {
  margin-top: 14px;
  padding-top: 14px;
  border-top: 1px solid var(--hero-divider);
}

nav {
  display: flex;
  justify-content: center;
  margin-top: 24px;
}

nav a {
  padding: 0 12px;
  border-radius: 22px;
  color: var(--muted);
  font-size: 0.8125rem;
  line-height: 44px;
  text-decoration: none;
}

nav a[aria-current='true'] {
  color: var(--text);
  font-weight: 600;
}
