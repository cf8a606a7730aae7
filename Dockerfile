FROM node:24-slim AS manifests
WORKDIR /rainpot
COPY .npmrc package.json package-lock.json ./
COPY packages/contract/package.json packages/contract/
COPY packages/rules/package.json packages/rules/
COPY backend/package.json backend/
COPY frontend/package.json frontend/

FROM manifests AS build
RUN npm ci
COPY . .
ARG SENTRY_DSN
RUN npm run build

FROM manifests
ENV NODE_ENV=production UPLOAD_DIR=/photos
RUN npm ci --omit=dev --workspace backend && npm cache clean --force
RUN install -d -o node -g node /photos
COPY backend/migrations backend/migrations
COPY --from=build /rainpot/backend/dist backend/dist
COPY --from=build /rainpot/frontend/dist frontend/dist
USER node
VOLUME /photos
EXPOSE 4000
HEALTHCHECK --start-period=30s CMD ["node", "-e", "fetch('http://localhost:4000/health').then((reply) => process.exit(reply.ok ? 0 : 1))"]
CMD ["node", "--enable-source-maps", "backend/dist/main.js"]
