from django.urls import path

from flipcrate.labels import views

urlpatterns = [
    path("labels/attach", views.AttachLabelView.as_view()),
    path("labels/buy", views.BuyLabelView.as_view()),
    path("labels/rates", views.RatesView.as_view()),
    path("labels/<uuid:label_id>", views.LabelView.as_view()),
    path("labels/<uuid:label_id>/pdf", views.LabelPdfView.as_view()),
    path("labels/<uuid:label_id>/sharing", views.LabelSharingView.as_view()),
]
