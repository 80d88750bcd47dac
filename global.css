/* Names the configuration, because the preview's export runs Tailwind from dev/. */
@config './tailwind.config.js';

@tailwind base;
@tailwind components;
@tailwind utilities;
