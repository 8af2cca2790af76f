body {
  display: grid;
  place-items: center;
  min-height: 100dvh;
  margin: 0;
  font:
    16px/1.5 system-ui,
    sans-serif;
  color: #475569;
  background: linear-gradient(135deg, #e3edfc, #f8fafc, #f9f1dd);
}
main {
  max-width: 420px;
  margin: 16px;
  padding: 24px;
  border: 1px solid #0f172a17;
  border-radius: 24px;
  background: #fff;
}
h1 {
  margin: 8px 0;
  font-size: 24px;
  line-height: 1.25;
}
h1,
strong,
label {
  color: #0f172a;
}
form:not([hidden]) {
  display: grid;
  gap: 10px;
  margin-top: 24px;
}
label {
  font-size: 14px;
  font-weight: 700;
}
input {
  min-width: 0;
  height: 50px;
  padding: 0 14px;
  border: 1px solid #64748b;
  border-radius: 16px;
  font: inherit;
}
button {
  height: 56px;
  border: 0;
  border-radius: 28px;
  font: inherit;
  font-weight: 700;
  color: #fff;
  background: #1e3a8a;
  cursor: pointer;
}
button.danger {
  color: #fff;
  background: #b91c1c;
}
button:disabled {
  opacity: 0.6;
}
a {
  padding: 10px;
  font-weight: 700;
  text-align: center;
  color: #1e3a8a;
}
#error:not(:empty),
#confirmation:not(:empty) {
  padding: 12px 14px;
  border-radius: 16px;
  font-weight: 600;
}
#error {
  color: #991b1b;
  background: #fee2e2;
}
#confirmation {
  color: #166534;
  background: #dcfce7;
}
p:empty {
  margin: 0;
}

@media (prefers-color-scheme: dark) {
  body {
    color-scheme: dark;
    color: #cbd5e1;
    background: #040814;
  }
  main {
    border-color: #ffffff1a;
    background: #0d1730;
  }
  h1,
  strong,
  label {
    color: #f8fafc;
  }
  input {
    background: transparent;
  }
  button {
    color: #040814;
    background: #f5c451;
  }
  a {
    color: #f5c451;
  }
}
