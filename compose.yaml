# Two servers on PostgreSQL and SeaweedFS. Put DATABASE_PASSWORD and S3_SECRET in a .env file, and
# an HTTPS proxy in front of ports 3000 and 3001.
services:
  server:
    build: .
    restart: unless-stopped
    deploy:
      replicas: 2
    ports:
      - 127.0.0.1:3000-3001:3000
    environment:
      DATABASE_URL: postgres://barrel:${DATABASE_PASSWORD:?Set DATABASE_PASSWORD to letters and digits}@database/barrel
      S3_ENDPOINT: http://media:8333
      S3_BUCKET: media
      S3_ACCESS_KEY_ID: barrel
      S3_SECRET_ACCESS_KEY: ${S3_SECRET:?Set S3_SECRET to letters and digits}
      # Only this host can reach the ports, so a private address is its proxy.
      TRUST_PROXY: uniquelocal
    depends_on:
      database:
        condition: service_healthy
      media:
        condition: service_started

  database:
    image: postgres:18
    restart: unless-stopped
    environment:
      POSTGRES_USER: barrel
      POSTGRES_PASSWORD: ${DATABASE_PASSWORD}
    volumes:
      - database:/var/lib/postgresql
    healthcheck:
      test: pg_isready -h 127.0.0.1 -U barrel
      interval: 5s

  media:
    image: chrislusf/seaweedfs:4.18
    restart: unless-stopped
    command: server -dir=/data -s3 -s3.config=/etc/s3.json -volume.max=0 -master.volumeSizeLimitMB=1024 -master.telemetry=false
    configs:
      - source: s3
        target: /etc/s3.json
    volumes:
      - media:/data

configs:
  s3:
    content: |
      { "identities": [{ "name": "barrel", "actions": ["Admin", "Read", "Write", "List"],
        "credentials": [{ "accessKey": "barrel", "secretKey": "${S3_SECRET}" }] }] }

volumes:
  database:
  media:
