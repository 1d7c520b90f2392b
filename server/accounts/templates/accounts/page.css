:root {
  --text: #0a0a0a;
  --text-secondary: #4b5563;
  --surface: #ffffff;
  --inset: #f1f3f5;
  --input-border: #848c99;
  --accent: #0033a0;
  --danger: #b91c1c;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--text);
  color: var(--text);
  font-family: -apple-system, "Segoe UI", Roboto, sans-serif;
  line-height: 1.4;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 4vh 24px;
  color: var(--surface);
  font-size: 1.5rem;
  font-weight: 800;
}

main,
form {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

main {
  flex: 1;
  padding: 24px;
  border-radius: 24px 24px 0 0;
  background: var(--surface);
}

h1 {
  font-size: 1.5rem;
  font-weight: 800;
  line-height: 1.2;
}

h2,
label {
  display: block;
  margin-bottom: 4px;
  font-size: 1rem;
  font-weight: 600;
}

p {
  color: var(--text-secondary);
}

strong {
  color: var(--text);
}

section {
  padding: 16px;
  border-radius: 12px;
  background: var(--inset);
}

input,
button {
  width: 100%;
  min-height: 48px;
  padding: 12px;
  border: 1px solid var(--input-border);
  border-radius: 8px;
  font: inherit;
}

input[aria-invalid] {
  border-color: var(--danger);
}

button {
  border: 0;
  background: var(--text);
  color: var(--surface);
  font-weight: 700;
  cursor: pointer;
}

button:active {
  opacity: 0.7;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}

.helptext,
.errorlist {
  margin-top: 4px;
  padding: 0;
  font-size: 0.875rem;
  list-style: none;
}

.errorlist {
  color: var(--danger);
  font-weight: 600;
}

.errorlist + .helptext {
  display: none;
}

@media (min-width: 600px) {
  body {
    justify-content: center;
    max-width: 28rem;
    margin: auto;
    padding-bottom: 12vh;
  }

  main {
    flex: none;
    padding: 32px;
    border-radius: 24px;
  }
}
