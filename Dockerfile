# Not yet built or run: no Docker engine was at hand. It makes the same steps as the tested package install.
FROM node:22-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp

FROM node:22-bookworm-slim
COPY --from=build /tmp/homebaker-*.tgz /tmp/
RUN npm install --global /tmp/homebaker-*.tgz && mkdir /data && chown node /data
USER node
ENV NODE_ENV=production HOST=0.0.0.0 HOMEBAKER_DATA_DIR=/data
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:3000/api/v1/health').then(reply => process.exit(reply.ok ? 0 : 1))"]
CMD ["homebaker", "serve"]
