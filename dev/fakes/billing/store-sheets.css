.store-sheet {
  width: min(366px, 100vw - 24px);
  margin: auto auto 12px;
  padding: 20px;
  border-radius: 20px;
  color-scheme: light dark;
  font:
    15px/1.4 system-ui,
    sans-serif;
}

/* Over the phone frame that the dev panel draws. */
body:has(.panel-columns) .store-sheet {
  margin: auto auto max(30px, 50vh - 410px) 36px;
}

.store-sheet::backdrop {
  background: rgb(0 0 0 / 50%);
}

.store-sheet form {
  display: grid;
  gap: 6px;
}

.store-sheet h2 {
  font-size: 20px;
  font-weight: 600;
}

.store-sheet button {
  min-height: 44px;
  border-radius: 12px;
  background: rgb(128 128 128 / 18%);
}

.store-sheet button:first-of-type {
  margin-top: 10px;
  color: white;
  font-weight: 600;
  background: #0a5fd6;
}
