FROM node:22-slim AS build
WORKDIR /source
COPY . .
RUN npm pack && npm install --global --prefix /opt/app ./*.tgz

FROM node:22-slim
COPY --from=build /opt/app /opt/app
ENV PATH=/opt/app/bin:$PATH HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
RUN install -d -o node -g node -m 700 /data
USER node
WORKDIR /data
VOLUME /data
EXPOSE 3000
HEALTHCHECK --start-period=60s CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/api/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["restaurant-shift-planning"]
