FROM node:24-bookworm-slim AS package
WORKDIR /source
COPY . .
RUN ONNXRUNTIME_NODE_INSTALL=skip npm ci && npm pack --ignore-scripts --pack-destination /tmp

FROM node:24-bookworm-slim
# exiftool, which reads camera tags, is a Perl program.
RUN apt-get update && apt-get install -y --no-install-recommends ca-certificates ffmpeg perl && rm -rf /var/lib/apt/lists/*
WORKDIR /opt/surf
COPY --from=package /tmp/surf-video-marketplace-*.tgz /tmp/
RUN echo '{"private":true,"allowScripts":{"node":true}}' > package.json \
  && npm install /tmp/surf-video-marketplace-*.tgz && npm cache clean --force \
  && install -d -o node /data
ENV SURF_MODELS_DIR=/opt/surf/models
# Without the models the server still sells, with whole frames, and says how to get them.
RUN install -d -o node models && (node_modules/.bin/surf models fetch || true)
USER node
ENV PATH=/opt/surf/node_modules/.bin:$PATH SURF_MODE=production SURF_HOST=0.0.0.0 SURF_DATA_DIR=/data LOG_LEVEL=info
EXPOSE 3000
HEALTHCHECK CMD node -e "fetch('http://127.0.0.1:3000/healthz').then((reply) => process.exit(reply.ok ? 0 : 1))"
ENTRYPOINT ["surf"]
CMD ["serve"]
