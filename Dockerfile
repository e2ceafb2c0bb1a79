FROM node:24-bookworm AS build
WORKDIR /source
COPY . .
RUN deploy/build.sh /opt/hairline

FROM node:24-bookworm-slim
COPY --from=build /opt/hairline /opt/hairline
ENV HOST=0.0.0.0 PORT=4180 DATA_DIR=/data
RUN ln -s /opt/hairline/server/cli.js /usr/local/bin/hairline && install -d -o node -g node -m 700 /data /backups
USER node
VOLUME /data /backups
EXPOSE 4180
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:' + process.env.PORT + '/health').then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["hairline"]
CMD ["serve"]
