from django.urls import path

from dev.mail import views

urlpatterns = [
    path("<str:address>/emails", views.deliver_posted_email),
    path("<str:address>/next-email", views.deliver_next_email),
    path("<str:address>/fault", views.set_mailbox_fault),
]
