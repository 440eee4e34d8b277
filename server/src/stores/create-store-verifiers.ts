import { AppStoreServerAPIClient } from '@apple/app-store-server-library'
import { androidpublisher, auth } from '@googleapis/androidpublisher'
import type { AppStoreConfig, Config, GooglePlayConfig } from '../config/load-config'
import { createAppStoreVerifier } from './app-store-verifier'
import { createGooglePlayVerifier } from './google-play-verifier'
import type { StoreVerifier, StoreVerifiers } from './store-verifier'

const ANDROID_PUBLISHER_SCOPE = 'https://www.googleapis.com/auth/androidpublisher'

export function createStoreVerifiers(config: Config): StoreVerifiers {
  const { appStore, googlePlay, ALLOW_SANDBOX_PURCHASES: allowsSandbox } = config
  return {
    ios: appStore && configureAppStore(appStore, allowsSandbox),
    android: googlePlay && configureGooglePlay(googlePlay, allowsSandbox),
  }
}

function configureAppStore(config: AppStoreConfig, allowsSandbox: boolean): StoreVerifier {
  const {
    APP_STORE_KEY_ID: keyId,
    APP_STORE_ISSUER_ID: issuerId,
    APP_STORE_BUNDLE_ID: bundleId,
  } = config
  const keyPem = config.APP_STORE_PRIVATE_KEY.export({ type: 'pkcs8', format: 'pem' }).toString()
  return createAppStoreVerifier({
    bundleId,
    appAppleId: config.APP_STORE_APP_ID,
    rootCertificates: config.APP_STORE_ROOT_CERTIFICATE_PATHS,
    allowsSandbox,
    checksRevocation: true,
    createApiClient: (environment) =>
      new AppStoreServerAPIClient(keyPem, keyId, issuerId, bundleId, environment),
  })
}

function configureGooglePlay(config: GooglePlayConfig, allowsSandbox: boolean): StoreVerifier {
  const { client_email: email, private_key: key } = config.GOOGLE_PLAY_SERVICE_ACCOUNT_KEY
  const authClient = new auth.JWT({ email, key, scopes: ANDROID_PUBLISHER_SCOPE })
  return createGooglePlayVerifier({
    packageName: config.GOOGLE_PLAY_PACKAGE_NAME,
    allowsSandbox,
    publisher: androidpublisher({ version: 'v3', auth: authClient }),
  })
}
