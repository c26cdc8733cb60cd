@import '@fontsource/be-vietnam-pro/400.css';
@import '@fontsource/be-vietnam-pro/600.css';
@import '@fontsource/be-vietnam-pro/800.css';

@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  body {
    @apply bg-page text-sm text-ink antialiased;
    overflow-wrap: break-word;
  }
  :focus-visible {
    @apply outline outline-2 outline-offset-2 outline-accent;
  }
}

@layer components {
  .caps {
    @apply text-[11px] font-semibold uppercase tracking-widest text-muted;
  }
  .link {
    @apply font-semibold text-accent underline-offset-2 hover:underline;
  }
  .control {
    @apply min-h-11 w-full rounded-xl border border-transparent bg-field px-3.5 py-2.5 placeholder:text-muted focus-visible:outline-offset-0 aria-[invalid=true]:border-danger aria-[invalid=true]:outline-danger;
  }
}
