import gc

from config.celery import app as celery_app

__all__ = ["celery_app"]

# A page of a sync or a batch of a scan allocates thousands of rows. With Python's default of 700,
# garbage collection takes a fifth of a pull's time.
gc.set_threshold(20_000)
