FROM node:24-bookworm AS build
WORKDIR /source
COPY . .
RUN npm run build && npm pack --pack-destination /tmp && \
  npm install --global --allow-scripts=better-sqlite3 --prefix /opt/muster /tmp/muster-*.tgz

FROM node:24-bookworm-slim
COPY --from=build /opt/muster /opt/muster
RUN install -d -o node -g node -m 700 /data
USER node
ENV PATH=/opt/muster/bin:$PATH MUSTER_DATA_DIR=/data MUSTER_HOST=0.0.0.0 MUSTER_PORT=8080
VOLUME /data
EXPOSE 8080
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.MUSTER_PORT}/ready`).then((answer) => process.exit(answer.ok ? 0 : 1))"]
ENTRYPOINT ["muster"]
CMD ["serve"]
