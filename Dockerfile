FROM node:20-bookworm AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp
# The full image has the compiler that better-sqlite3 needs where no prebuilt binary fits.
RUN npm install --prefix /opt/app /tmp/barrel-racing-record-*.tgz

FROM node:20-bookworm-slim
RUN apt-get update \
  && apt-get install -y --no-install-recommends ffmpeg \
  && rm -rf /var/lib/apt/lists/* \
  && install -d -o node -g node /data
COPY --from=build /opt/app /opt/app
ENV PATH=/opt/app/node_modules/.bin:$PATH HOST=0.0.0.0 DATA_DIR=/data
USER node
VOLUME /data
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT || 3000}/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["barrel-racing-record"]
CMD ["serve"]
