import './styles.css'
import { QueryClientProvider } from '@tanstack/react-query'
import { StrictMode } from 'react'
import { createRoot } from 'react-dom/client'
import { RouterProvider } from 'react-router/dom'
import { Toast } from '@/components/ui/Toast'
import { queryClient } from '@/services/queries'
import { watchForLinks } from '@/services/sign-in'
import { createRouter } from './routes'

// Before the router reads the address, so that it never holds a link's token.
watchForLinks()
const router = createRouter()

createRoot(document.getElementById('root')!).render(
  <StrictMode>
    <QueryClientProvider client={queryClient}>
      <RouterProvider router={router} />
      <Toast />
    </QueryClientProvider>
  </StrictMode>,
)
