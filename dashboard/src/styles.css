@import "tailwindcss" source("./");
@import "@fontsource-variable/inter";
@import "@fontsource-variable/jetbrains-mono";

/* theme-plugin.ts defines the --colour-*, --chart-* and --corner-* variables. */
@theme inline {
  --color-*: initial;
  --color-background: var(--colour-background);
  --color-card: var(--colour-card);
  --color-raised: var(--colour-raised);
  --color-border: var(--colour-border);
  --color-input-border: var(--colour-inputBorder);
  --color-foreground: var(--colour-text);
  --color-muted: var(--colour-mutedText);
  --color-primary: var(--colour-primary);
  --color-on-primary: var(--colour-onPrimary);
  --color-success: var(--colour-success);
  --color-warning: var(--colour-warning);
  --color-danger: var(--colour-danger);
  --color-backdrop: var(--colour-backdrop);

  --radius-control: var(--corner-control);
  --radius-card: var(--corner-card);

  --font-sans: "Inter Variable", system-ui, sans-serif;
  --font-mono: "JetBrains Mono Variable", ui-monospace, monospace;
}

@theme {
  --animate-fade-in: fade-in 150ms ease-out;
  --animate-slide-in: slide-in 200ms ease-out;

  @keyframes fade-in {
    from {
      opacity: 0;
    }
  }

  @keyframes slide-in {
    from {
      transform: translateX(3rem);
    }
  }
}

@layer base {
  * {
    @apply border-border;
    scrollbar-width: thin;
    scrollbar-color: var(--colour-inputBorder) transparent;
  }

  body {
    @apply bg-background text-sm text-foreground antialiased;
    /* JetBrains Mono would join characters such as "->" in users' text. */
    font-variant-ligatures: none;
  }

  :focus-visible {
    @apply outline-2 outline-offset-2 outline-primary;
  }

  button:not(:disabled),
  select {
    cursor: pointer;
  }

  /* A full-width space would part a number from its unit. */
  .font-mono {
    word-spacing: -0.25em;
  }

  ::placeholder {
    @apply text-muted;
  }
}

@utility section-label {
  @apply text-[0.6875rem] leading-4 font-semibold tracking-wider text-muted uppercase;
}

/* Like the grid of a build plate. */
@utility dot-grid {
  background-image: radial-gradient(var(--colour-border) 1px, transparent 1px);
  background-size: 24px 24px;
}

@utility colour-input {
  @apply h-9 cursor-pointer p-1!;

  &::-webkit-color-swatch-wrapper {
    padding: 0;
  }

  &::-webkit-color-swatch {
    @apply rounded-xs border-none;
  }
}
