"""gunicorn reads this file when it starts in this directory. WEB_CONCURRENCY sets the workers."""

wsgi_app = "config.wsgi"
# Threads keep a worker responsive while one request waits for SMTP or a row lock.
worker_class = "gthread"
threads = 4
# Longer than the idle timeout of common proxies, so that they close a connection first.
keepalive = 75
control_socket_disable = True
