import config from '../mobile/tailwind.config'

// Tailwind's watcher follows an import, but not a re-export.
export default config
