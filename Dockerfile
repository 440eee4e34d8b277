FROM node:20-bookworm-slim AS manifests
WORKDIR /app
# drizzle-orm has expo-sqlite as an optional peer, which would install Expo and React Native.
ENV NPM_CONFIG_LEGACY_PEER_DEPS=true
# `npm ci` validates the lockfile against the manifest of every workspace.
COPY package.json package-lock.json .npmrc ./
COPY core/package.json core/
COPY dev/package.json dev/
COPY mobile/package.json mobile/
COPY server/package.json server/

FROM manifests AS build
RUN npm ci --workspace core --workspace server --include-workspace-root
COPY tsconfig.base.json ./
COPY core core
COPY server server
RUN npm run build --workspace server

FROM manifests
ENV NODE_ENV=production PORT=8787
# onnxruntime-node bundles the binaries of every platform.
RUN npm ci --workspace server --omit dev && npm cache clean --force \
  && find node_modules/onnxruntime-node/bin -type f ! -path "*/linux/$(node -p process.arch)/*" -delete
COPY server/migrations server/migrations
COPY server/models server/models
COPY --from=build /app/server/dist server/dist
USER node
EXPOSE 8787
HEALTHCHECK --start-period=30s --timeout=10s CMD ["node", "-e", \
  "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "--enable-source-maps", "server/dist/index.js"]
