html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  background: light-dark(#f4f2eb, #111714);
  font:
    14px/1.4 system-ui,
    sans-serif;
}
#root {
  display: flex;
}

/* As on a phone, a multiline input grows with its text and has a caret but no focus ring. */
textarea {
  field-sizing: content;
}
input,
textarea {
  outline: none;
}
* {
  scrollbar-width: none;
}

/*
 * As on a phone, a covered screen keeps its layout. The web stack gives it display: none, under
 * which FlashList measures each row as 0 pixels high and mounts hundreds of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.message {
  margin: auto;
  padding: 24px;
  text-align: center;
}
.date-input {
  padding: 12px 14px;
  border: 1px solid light-dark(#e0ded2, #2f3b33);
  border-radius: 12px;
  background: none;
  font: 16px/24px Inter_400Regular;
}

.shell {
  display: flex;
  flex: 1;
  gap: 56px;
  align-items: center;
  justify-content: center;
  background: light-dark(#d8d6c9, #262c28);
  color: light-dark(#1f2622, #eceee6);
}
.shell iframe {
  width: 390px;
  height: min(844px, 100vh - 32px);
  border: 0;
  border-radius: 24px;
  box-shadow: 0 16px 56px rgb(0 0 0 / 22%);
}
.controls {
  display: grid;
  width: 260px;
  gap: 10px;
}
.controls h1 {
  margin: 0 0 6px;
  font:
    26px Georgia,
    serif;
}
.controls label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.controls select {
  width: 140px;
  padding: 6px;
  border: 0;
  border-radius: 8px;
  font: inherit;
}

/* The frame has rounded corners, so it reports safe area insets as a phone does. */
.framed > [style*='safe-area-inset-top'] {
  padding-top: 24px !important;
  padding-bottom: 16px !important;
}
