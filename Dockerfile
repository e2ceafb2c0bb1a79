FROM node:24-bookworm AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp && npm install --global --prefix /opt/hairline /tmp/hairline-*.tgz

FROM node:24-bookworm-slim
COPY --from=build /opt/hairline /opt/hairline
ENV PATH=/opt/hairline/bin:$PATH HOST=0.0.0.0 DATA_DIR=/data
RUN install -d -o node -g node -m 700 /data
USER node
VOLUME /data
EXPOSE 4180
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:4180/health').then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["hairline"]
CMD ["serve"]
