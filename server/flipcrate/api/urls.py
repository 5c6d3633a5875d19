from django.urls import path

from flipcrate.api.capabilities import CapabilitiesView

urlpatterns = [path("capabilities", CapabilitiesView.as_view())]
