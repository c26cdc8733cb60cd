import react from '@vitejs/plugin-react'
import tailwind from 'tailwindcss'
import { defineConfig } from 'vite'
import theme from './tailwind.config'

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  resolve: { tsconfigPaths: true },
  css: { postcss: { plugins: [tailwind(theme)] } },
  build: { chunkSizeWarningLimit: 800 },
})
