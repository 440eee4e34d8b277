// Must be first: jose reads `crypto.subtle`, which Hermes lacks.
import './adapters/install-web-crypto'
import { createServices } from './adapters/create-services'
import { registerApp } from './register-app'

registerApp(createServices())
