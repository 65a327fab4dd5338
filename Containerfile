# Build with `docker build -f Containerfile -t vitrine .`. See docs/deployment.md.

FROM docker.io/mambaorg/micromamba:2 AS programs
COPY environment.yml environment.live.yml /tmp/
RUN micromamba install --yes --name base --file /tmp/environment.yml \
  && { micromamba install --yes --name base --file /tmp/environment.live.yml || echo 'This image has no live video.'; } \
  && micromamba clean --all --yes
ENV PATH=/opt/conda/bin:$PATH

FROM programs AS package
COPY --chown=$MAMBA_USER . /tmp/source
WORKDIR /tmp/source
RUN npm pack && npm install --global --prefix /tmp/installed ./vitrine-*.tgz

FROM programs
COPY --from=package /tmp/installed /usr/local
USER root
RUN install --directory --owner "$MAMBA_USER" /data
USER $MAMBA_USER
ENV DATA_DIR=/data PORT=4600 LIVE_UDP_PORT=8189
VOLUME /data
EXPOSE 4600 8189/udp
HEALTHCHECK --start-period=60s CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["vitrine"]
CMD ["start"]
