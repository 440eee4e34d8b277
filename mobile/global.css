@tailwind base;
@tailwind components;
@tailwind utilities;

/* Phones draw their own focus indicator. This one is inset and two-toned, so that no parent clips
   it and no photo hides it. */
[role]:focus-visible {
  outline: none;
}

[role]:not([role='main'], [role='document']):focus-visible::after {
  content: '';
  position: absolute;
  inset: 0;
  z-index: 1;
  border: 2px solid var(--color-foreground);
  border-radius: inherit;
  box-shadow: inset 0 0 0 2px var(--color-background);
  pointer-events: none;
}
