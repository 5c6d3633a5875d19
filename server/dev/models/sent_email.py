from django.db import models


class SentEmail(models.Model):
    recipient = models.EmailField()
    subject = models.TextField()
    body = models.TextField()
